import type { GeoBounds, GeoPoint } from '@traccia/domain/geo';

const TAG_SIZE = { width: 64, height: 44 };

export interface MapViewport {
  bounds: GeoBounds;
  width: number;
  height: number;
}

/** The shops whose price tag has room. Where two would overlap, the earlier in `shops` wins. */
export function selectTaggedShops<Shop extends GeoPoint>(
  shops: readonly Shop[],
  { bounds, width, height }: MapViewport,
): Shop[] {
  const tagLonSpan = (TAG_SIZE.width / width) * (bounds.maxLon - bounds.minLon);
  const tagLatSpan = (TAG_SIZE.height / height) * (bounds.maxLat - bounds.minLat);
  const taggedShops: Shop[] = [];
  for (const shop of shops) {
    const hasOverlap = taggedShops.some(
      ({ lat, lon }) =>
        Math.abs(lon - shop.lon) < tagLonSpan && Math.abs(lat - shop.lat) < tagLatSpan,
    );
    if (!hasOverlap) taggedShops.push(shop);
  }
  return taggedShops;
}
