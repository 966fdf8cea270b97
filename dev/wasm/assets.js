import { Asset } from 'expo-asset';

export function getAssetUrl(assetModule) {
  return Asset.fromModule(assetModule).uri;
}

export async function fetchAssetBytes(assetModule) {
  const url = getAssetUrl(assetModule);
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`Cannot fetch ${url}: HTTP status ${response.status}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}
