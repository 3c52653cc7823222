/** Phones read QR codes with the system's own decoder. */
export async function prepareQrReader() {}
