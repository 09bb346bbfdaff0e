import type { FeatureCollection } from 'geojson';
import {
  Map as MapLibreMap,
  setWorkerUrl,
  type GeoJSONSource,
  type MapMouseEvent,
  type Marker,
  type StyleSpecification,
} from 'maplibre-gl';

import type { Palette } from '@/constants/design';
import type { LatLng } from '@/lib/geometry';
import { toNativeCamera } from '@/services/google-map/camera';
import type { MapViewProps } from '@/services/types';

import { buildGroundLayers, buildLabelLayers } from './basemap-layers';
import { createDriverMarker, createPinMarker } from './markers';
import {
  buildOverlayData,
  buildRouteLayers,
  buildSegmentLayers,
  buildCoverageLayers,
  OVERLAY_SOURCE_NAMES,
  SEGMENT_LAYER_IDS,
} from './overlay-layers';

/** MapLibre's tiles are 512 pixels wide, so its zoom is one less than Google's. */
const ZOOM_OFFSET = -1;
const INITIAL_ZOOM = 15 + ZOOM_OFFSET;
const CAMERA_DURATION_MS = 600;
const PRESS_TOLERANCE_PX = 12;

// Copied there by dev/stack/expo.ts.
setWorkerUrl('/maplibre/worker.mjs');

export type MapSetup = { basemap: FeatureCollection; initialCenter: LatLng };

/** Keeps one MapLibre map in step with `MapViewProps`. */
export class MapController {
  private readonly map: MapLibreMap;
  private readonly driverMarkers = {
    dot: createDriverMarker('dot'),
    arrow: createDriverMarker('arrow'),
  };
  private pinMarkers: Marker[] = [];
  private isLoaded = false;
  private hasPendingFrame = true;
  /** The last value drawn for each part of the map, serialised. */
  private readonly drawnValues = new Map<string, string>();

  constructor(
    container: HTMLElement,
    private readonly setup: MapSetup,
    public props: MapViewProps,
    private palette: Palette,
  ) {
    this.map = new MapLibreMap({
      container,
      style: this.buildStyle(),
      center: setup.initialCenter,
      zoom: INITIAL_ZOOM,
      attributionControl: false,
      fadeDuration: 0,
      // As on the phone, only the app rotates or tilts the map.
      dragRotate: false,
      touchPitch: false,
    });
    this.map.touchZoomRotate.disableRotation();
    this.map.once('style.load', () => {
      this.isLoaded = true;
      this.drawContent();
    });
    this.map.on('idle', () => (this.hasPendingFrame = false));
    this.map.on('resize', () => this.moveCamera(0));
    this.map.on('click', (event) => this.pressSegmentAt(event));
    for (const eventName of ['dragstart', 'zoomstart'] as const) {
      this.map.on(eventName, ({ originalEvent }) => {
        if (!originalEvent) return;
        this.drawnValues.delete('camera');
        this.props.onCameraGesture?.();
      });
    }
    this.moveCamera(0);
  }

  update(props: MapViewProps, palette: Palette): void {
    const { camera, padding } = this.props;
    this.props = props;
    this.palette = palette;
    this.drawContent();

    const isPaddingChanged =
      padding.top !== props.padding.top || padding.bottom !== props.padding.bottom;
    if (camera !== props.camera || isPaddingChanged) this.moveCamera(CAMERA_DURATION_MS);
  }

  isVisible(): boolean {
    return this.map.getContainer().checkVisibility();
  }

  isIdle(): boolean {
    return !this.hasPendingFrame;
  }

  getCenter(): LatLng {
    const { lat, lng } = this.map.getCenter();
    return { lat, lng };
  }

  remove(): void {
    this.map.remove();
  }

  private buildStyle(): StyleSpecification {
    const overlaySources = OVERLAY_SOURCE_NAMES.map((name) => [
      name,
      { type: 'geojson', data: buildOverlayData(name, this.props) },
    ]);
    return {
      version: 8,
      transition: { duration: 0 },
      sources: {
        basemap: { type: 'geojson', data: this.setup.basemap },
        ...Object.fromEntries(overlaySources),
      },
      layers: [
        buildGroundLayers,
        buildCoverageLayers,
        buildSegmentLayers,
        buildLabelLayers,
        buildRouteLayers,
      ].flatMap((buildLayers) => buildLayers(this.palette)),
    };
  }

  private drawIfChanged(partName: string, value: unknown, draw: () => void): void {
    const serializedValue = JSON.stringify(value);
    if (this.drawnValues.get(partName) === serializedValue) return;
    this.drawnValues.set(partName, serializedValue);
    draw();
    this.hasPendingFrame = true;
    this.map.triggerRepaint();
  }

  private drawContent(): void {
    if (!this.isLoaded) return;
    this.drawIfChanged('palette', this.palette, () => this.map.setStyle(this.buildStyle()));
    this.drawIfChanged('pins', this.props.pins, () => this.drawPins());
    this.drawIfChanged('driverMarker', this.props.driver, () => this.drawDriver());
    for (const name of OVERLAY_SOURCE_NAMES) {
      this.drawIfChanged(name, this.props[name], () =>
        this.map.getSource<GeoJSONSource>(name)?.setData(buildOverlayData(name, this.props)),
      );
    }
  }

  private drawPins(): void {
    this.pinMarkers.forEach((marker) => marker.remove());
    this.pinMarkers = this.props.pins.map((pin) =>
      createPinMarker(pin, () => this.props.onPinPress?.(pin.id)).addTo(this.map),
    );
  }

  private drawDriver(): void {
    const { driver } = this.props;
    Object.values(this.driverMarkers).forEach((marker) => marker.remove());
    if (!driver) return;
    this.driverMarkers[driver.headingDegrees === null ? 'dot' : 'arrow']
      .setLngLat(driver)
      .setRotation(driver.headingDegrees ?? 0)
      .addTo(this.map);
  }

  private moveCamera(durationMs: number): void {
    const { camera, padding } = this.props;
    const { clientWidth: width, clientHeight: height } = this.map.getContainer();
    const target =
      camera && toNativeCamera(camera, { width, height: height - padding.top - padding.bottom });
    if (!target) return;

    this.drawIfChanged('camera', [target, padding, width, height], () =>
      this.map.easeTo({
        center: [target.center.longitude, target.center.latitude],
        zoom: target.zoom! + ZOOM_OFFSET,
        bearing: target.heading,
        pitch: target.pitch,
        padding,
        duration: durationMs,
      }),
    );
  }

  private pressSegmentAt({ point: { x, y } }: MapMouseEvent): void {
    const [segment] = this.map.queryRenderedFeatures(
      [
        [x - PRESS_TOLERANCE_PX, y - PRESS_TOLERANCE_PX],
        [x + PRESS_TOLERANCE_PX, y + PRESS_TOLERANCE_PX],
      ],
      { layers: SEGMENT_LAYER_IDS },
    );
    if (segment) this.props.onSegmentPress?.(segment.properties.id as string);
  }
}
