// A phone has the real map.
export { deviceSurface as standInSurface } from '../../../src/components/map/deviceSurface';
