/**
 * The API runs on the computer that serves the bundle, so the phone reaches it at that host.
 * `bundlerHostUri` is "host:port", or undefined in a build that embeds its own API address.
 */
export function resolveApiUrl(apiUrl: string, bundlerHostUri: string | undefined): string {
  if (!bundlerHostUri) return apiUrl;
  return apiUrl.replace(new URL(apiUrl).hostname, new URL(`http://${bundlerHostUri}`).hostname);
}
