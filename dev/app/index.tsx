import './connectEmulators';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { App } from '../../App';
import { standInSurface } from './map/standInSurface';

function LocalApp(): ReactNode {
  return <App mapSurface={standInSurface} />;
}

registerRootComponent(LocalApp);
