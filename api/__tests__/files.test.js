import { startFakeApi } from '../../dev/fake-api/fakeApi';
import { sendNodeRequest } from '../../test/nodeHttpAdapter';
import { downloadFile } from '../files';
import { httpClient, setApiUrl } from '../httpClient';

let fakeApi;

beforeAll(async () => {
  fakeApi = await startFakeApi({ port: 0, host: '127.0.0.1' });
  httpClient.defaults.adapter = sendNodeRequest;
  setApiUrl(fakeApi.url);
});

afterAll(() => fakeApi.close());

it("rejects with the server's error code when a download is refused", async () => {
  fakeApi.setResponse('GET', '/receipt', { status: 429, body: { code: 'RATE_LIMITED' } });

  await expect(downloadFile('/receipt')).rejects.toMatchObject({ code: 'RATE_LIMITED' });
});

it('rejects with HTTP_ERROR when the error body is not JSON', async () => {
  await expect(downloadFile('/unknown')).rejects.toMatchObject({ code: 'HTTP_ERROR', status: 404 });
});
