import axios from 'axios';
import { serverUrl } from './serverUrl';

/** The app's one axios instance. Features use `call`, which adds the session and checks the answer. */
export const http = axios.create({
  timeout: 20_000,
  validateStatus: null,
  paramsSerializer: { indexes: null },
});

http.interceptors.request.use((request) => Object.assign(request, { baseURL: serverUrl() }));
