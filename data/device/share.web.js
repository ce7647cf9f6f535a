/** False where the browser has no share sheet, or refuses to show it. */
export async function shareText(message) {
  try {
    await navigator.share({text: message});
    return true;
  } catch (error) {
    return error.name === 'AbortError';
  }
}
