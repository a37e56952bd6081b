import axios, { type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 8000;

/** The client for rates, contribution and contact. It never carries a token or a cookie. */
export function createAnonymousHttpClient(apiUrl: string): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    withCredentials: false,
  });
}
