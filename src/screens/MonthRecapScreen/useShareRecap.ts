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
  reportFailure: (error: unknown) => void;
}

export function useShareRecap(title: string): RecapSharing {
  const { sharing, reportError } = useServices();
  const [state, setState] = useState<ShareState>({ status: 'idle' });

  function reportFailure(error: unknown): void {
    reportError(error, 'shareRecap');
    setState({ status: 'failed' });
  }

  function startSharing(recap: MonthRecap, assets: PosterAssets): void {
    try {
      setState({ status: 'sharing', imageUri: renderPosterImage(recap, assets) });
    } catch (error) {
      reportFailure(error);
    }
  }

  function shareView(view: View): void {
    sharing.shareView(view, title).then(() => setState({ status: 'idle' }), reportFailure);
  }

  return { state, startSharing, shareView, reportFailure };
}
