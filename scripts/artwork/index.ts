import { drawIcons } from './icons';
import { drawMarkers } from './markers';

drawIcons();
drawMarkers();
