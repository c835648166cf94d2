/** Keys must match `[\w.-]+`, and values must be shorter than 2,048 bytes. */
export interface SecureStore {
  /** Rejects if the keychain is locked. A rejection does not mean that the value is absent. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
