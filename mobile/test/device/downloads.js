export async function forgetDownload() {}
export async function forgetAllDownloads() {}
