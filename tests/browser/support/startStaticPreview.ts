import { buildStaticPreview, serveStaticPreview } from '../../../dev/server/staticPreview';

export default async function startStaticPreview() {
  await buildStaticPreview();
  const server = await serveStaticPreview();
  process.env.STATIC_PREVIEW_URL = server.url;
  return () => server.close();
}
