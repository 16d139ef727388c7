/** Tests set `preview.apiUrl`, so that one export serves a server on any port. */
export const apiUrl =
  localStorage.getItem('preview.apiUrl') ??
  process.env.EXPO_PUBLIC_API_URL ??
  `http://${window.location.hostname}:8080`;
