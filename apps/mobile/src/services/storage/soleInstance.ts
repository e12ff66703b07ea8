/** Whether this is the only running copy of the app. A phone never runs two. */
export async function isSoleInstance(): Promise<boolean> {
  return true;
}
