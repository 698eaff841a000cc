import { useMutation } from '@tanstack/react-query';
import { type RefObject, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

/** In points. The image has `PIXELS_PER_POINT` times as many pixels each way. */
export const SHARE_CARD_SIZES = {
  story: { width: 360, height: 640 },
  square: { width: 360, height: 360 },
};
const PIXELS_PER_POINT = 3;

export type ShareFormat = keyof typeof SHARE_CARD_SIZES;

interface ShareCardState {
  cardRef: RefObject<View | null>;
  format: ShareFormat;
  setFormat(format: ShareFormat): void;
  isSharing: boolean;
  shareImage(): void;
}

export function useShareCard(): ShareCardState {
  const { t } = useTranslation();
  const { haptics, sharing } = useServices().platform;
  const showToast = useToast();
  const cardRef = useRef<View>(null);
  const [format, setFormat] = useState<ShareFormat>('story');
  const share = useMutation({
    mutationFn: (card: View) => {
      const { width, height } = SHARE_CARD_SIZES[format];
      return sharing.shareView(card, {
        width: width * PIXELS_PER_POINT,
        height: height * PIXELS_PER_POINT,
      });
    },
    onError: () => showToast(t('journal.share.failed'), 'error'),
  });

  function shareImage(): void {
    haptics.play('impact');
    if (cardRef.current) share.mutate(cardRef.current);
  }

  return { cardRef, format, setFormat, isSharing: share.isPending, shareImage };
}
