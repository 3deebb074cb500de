import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

export const listenOnFreePort = async (server: Server): Promise<number> => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
};

export const findFreePort = async (): Promise<number> => {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return port;
};
