export interface AuthBrowser {
  /**
   * Opens a provider's sign-in page, which ends by redirecting to `returnUrl`. Resolves with the
   * redirect's URL if the caller has to route it. Resolves with null if the user closed the page,
   * or if the system delivers the redirect to the app as a deep link.
   */
  open(authorizationUrl: string, returnUrl: string): Promise<string | null>;
}
