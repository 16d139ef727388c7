import { App } from '@soako/mobile/src/App';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { browserAdapters } from './src/browserAdapters';
import { PhoneFrame } from './src/PhoneFrame';

function PreviewApp(): ReactElement {
  return (
    <PhoneFrame>
      {/* A phone's multiline input grows with its text. */}
      <style>{'textarea { field-sizing: content }'}</style>
      <App adapters={browserAdapters} />
    </PhoneFrame>
  );
}

registerRootComponent(PreviewApp);
