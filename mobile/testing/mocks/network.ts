// The app talks to a real server through Node's own HTTP and sockets, cut off while the device is offline.
import { AxiosError } from 'axios';
import NodeWebSocket from 'ws';
import { http } from '@/services/api/http';
import { device } from './device';

const NOTHING_LISTENS_HERE = '/offline';

class DeviceSocket extends NodeWebSocket {
  constructor(url: string) {
    super(device.connected ? url : url + NOTHING_LISTENS_HERE);
    device.sockets.add(this);
    this.on('close', () => device.sockets.delete(this));
  }
}
Object.assign(globalThis, { WebSocket: DeviceSocket });

Object.assign(http.defaults, { adapter: 'http', proxy: false, timeout: 120_000 });
http.interceptors.request.use((request) => {
  if (!device.connected) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  return request;
});

// React Native's FormData only names files for the phone to send, so Node's takes its place.
Object.assign(globalThis, { FormData: require('form-data') });

jest.mock('@/services/api/filePart', () => ({
  async appendFile(form: any, field: string, { uri, name, type }: Record<string, string>) {
    const content = uri.startsWith('data:')
      ? Buffer.from(uri.split(',')[1], 'base64')
      : require('node:fs').readFileSync(uri.replace('file://', ''));
    form.append(field, content, { filename: name, contentType: type });
  },
}));
