import { App } from '@soako/mobile/src/App';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { browserAdapters } from './src/browserAdapters';
import { PhoneFrame } from './src/PhoneFrame';

function PreviewApp(): ReactElement {
  return (
    <PhoneFrame>
      <App adapters={browserAdapters} />
    </PhoneFrame>
  );
}

registerRootComponent(PreviewApp);
