import { Refusal, type RefusalDetails } from '@/domain/refusal';
import type { ConnectMediaStore, Transfer } from '@/services/media/mediaStore';
import { PORTS } from '../addresses';

interface Answer {
  status: number;
  body: string;
}

/** Streams a file as the body of a PUT. Each platform has its own way. */
export type PutFile = (
  request: Transfer & { url: string; uri: string; headers: Record<string, string> },
) => Promise<Answer>;

function bodyOf({ status, body }: Answer): string {
  if (status >= 500) throw new Error(`The media store answered ${status}.`);
  if (status < 400) return body;
  const { code, message } = JSON.parse(body) as RefusalDetails;
  throw new Refusal(code, message);
}

/** The app's side of the stand-in store that runs on `host`. */
export function standInMediaStore(host: string, putFile: PutFile): ConnectMediaStore {
  const urlOf = (mediaKey: string) =>
    `http://${host}:${PORTS.standIns}/media/${encodeURIComponent(mediaKey)}`;

  return (getIdToken) => {
    const proof = async () => ({ authorization: `Bearer ${await getIdToken()}` });

    async function ask(method: string, url: string) {
      const response = await fetch(url, { method, headers: await proof() });
      return bodyOf({ status: response.status, body: await response.text() });
    }

    return {
      async put(mediaKey, { uri, contentType }, transfer) {
        const headers = { ...(await proof()), 'Content-Type': contentType };
        bodyOf(await putFile({ ...transfer, url: urlOf(mediaKey), uri, headers }));
      },
      getUrl: async (mediaKey) =>
        `${urlOf(mediaKey)}?${await ask('GET', `${urlOf(mediaKey)}/pass`)}`,
      delete: async (mediaKey) => void (await ask('DELETE', urlOf(mediaKey))),
    };
  };
}
