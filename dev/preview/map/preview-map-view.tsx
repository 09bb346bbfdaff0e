import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useTheme } from '@/hooks/use-theme';
import type { MapViewProps } from '@/services/types';

import { MapController, type MapSetup } from './map-controller';
import { mountedMaps } from './map-registry';

/** The stand-in for the Google map: MapLibre, drawing the dataset's own streets. */
export function PreviewMapView({ basemap, initialCenter, ...props }: MapViewProps & MapSetup) {
  const palette = useTheme().colors;
  const containerRef = useRef<HTMLDivElement>(null);
  const controllerRef = useRef<MapController>(null);

  const createController = useEffectEvent(
    (container: HTMLElement) =>
      new MapController(container, { basemap, initialCenter }, props, palette),
  );

  useEffect(() => {
    const controller = createController(containerRef.current!);
    controllerRef.current = controller;
    mountedMaps.add(controller);
    return () => {
      mountedMaps.delete(controller);
      controller.remove();
    };
  }, []);

  useEffect(() => controllerRef.current?.update(props, palette));

  return (
    <div
      ref={containerRef}
      style={{ position: 'absolute', inset: 0, isolation: 'isolate', background: palette.map.land }}
    />
  );
}
