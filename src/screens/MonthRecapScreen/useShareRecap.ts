import { useState } from 'react';
import type { View } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import type { MonthRecap } from '@/domain/habits/MonthRecap';

import type { PosterAssets } from './poster/PosterContext';
import { renderPosterImage } from './poster/renderPosterImage';

type ShareState = { status: 'idle' | 'failed' } | { status: 'sharing'; imageUri: string };

interface RecapSharing {
  state: ShareState;
  /** Renders the image. The screen then shows it in a RecapCapture, whose view goes to `shareView`. */
  startSharing: (recap: MonthRecap, assets: PosterAssets) => void;
  shareView: (view: View) => void;
  reportFailure: () => void;
}

export function useShareRecap(title: string): RecapSharing {
  const { sharing } = useServices();
  const [state, setState] = useState<ShareState>({ status: 'idle' });
  const reportFailure = (): void => setState({ status: 'failed' });

  function startSharing(recap: MonthRecap, assets: PosterAssets): void {
    try {
      setState({ status: 'sharing', imageUri: renderPosterImage(recap, assets) });
    } catch {
      reportFailure();
    }
  }

  function shareView(view: View): void {
    sharing.shareView(view, title).then(() => setState({ status: 'idle' }), reportFailure);
  }

  return { state, startSharing, shareView, reportFailure };
}
