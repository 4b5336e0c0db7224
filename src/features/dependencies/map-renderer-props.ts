import type { Coordinates } from '../../domain/geodesy';

export interface MapRendererProps {
  onLongPress: (coordinates: Coordinates) => void;
}
