import { printAsync } from 'expo-print';

/** Opens the system's print dialog for an HTML document. */
export async function printPage(html) {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS reports a closed dialog as a failure.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
