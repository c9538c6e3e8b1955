import axios, { isAxiosError } from "axios";

import { client } from "@/api/generated/client.gen";
import { getAccessToken, renewAccessToken } from "@/api/tokens";

declare module "axios" {
  interface AxiosRequestConfig {
    hasRenewedToken?: boolean;
  }
}

export const httpClient = axios.create({ timeout: 20_000 });

// With clock skew, an expired token can pass the check in `getAccessToken`.
httpClient.interceptors.response.use(undefined, async (error: unknown) => {
  const config = isAxiosError(error) && error.response?.status === 401 ? error.config : undefined;
  if (!config?.headers.Authorization || config.hasRenewedToken) throw error;
  const accessToken = await renewAccessToken();
  if (!accessToken) throw error;
  config.headers.Authorization = `Bearer ${accessToken}`;
  return httpClient.request({ ...config, hasRenewedToken: true });
});

export function configureApiClient(baseURL: string): void {
  client.setConfig({
    axios: httpClient,
    baseURL,
    auth: async () => (await getAccessToken()) ?? undefined,
  });
}
