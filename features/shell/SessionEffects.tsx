/** The work that features do for as long as someone is signed in, whichever screen is open. */
export function SessionEffects(): null {
  return null;
}
