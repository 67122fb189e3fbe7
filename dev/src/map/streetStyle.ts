import { mapFont } from '@turnout/web/src/map/font';
import {
  CenteredTextSymbolizer,
  exp,
  GeomType,
  LineLabelSymbolizer,
  LineSymbolizer,
  PolygonSymbolizer,
  type Filter,
  type LabelRule,
  type PaintRule,
} from 'protomaps-leaflet';

// Quiet colours, so that the units are the only strong ones.
const day = {
  land: '#EBEEF2',
  park: '#D5E8D6',
  water: '#BFD9F2',
  rail: '#D3D9E1',
  street: '#FFFFFF',
  avenue: '#FFFFFF',
  highway: '#C9D2DF',
  label: '#7C8AA0',
};

const night: typeof day = {
  land: '#161F31',
  park: '#162D2E',
  water: '#0A1424',
  rail: '#212C41',
  street: '#232F45',
  avenue: '#2D3B54',
  highway: '#40516E',
  label: '#7686A0',
};

const streets = ['street', 'street_limited', 'link'];
const avenues = ['primary', 'secondary', 'tertiary'];
const highways = ['motorway', 'trunk'];

const ofClass =
  (classes: string[]): Filter =>
  (_zoom, { props }) =>
    classes.includes(String(props.class));

const area = (dataLayer: string, fill: string, filter?: Filter): PaintRule => ({
  dataLayer,
  filter,
  symbolizer: new PolygonSymbolizer({ fill }),
});

const road = (classes: string[], color: string, width: number): PaintRule => ({
  dataLayer: 'road',
  filter: (zoom, feature) =>
    feature.geomType === GeomType.Line && ofClass(classes)(zoom, feature),
  symbolizer: new LineSymbolizer({
    color,
    lineCap: 'round',
    lineJoin: 'round',
    width: exp(1.5, [
      [9, width * 0.2],
      [13, width],
      [19, width * 16],
    ]),
  }),
});

export function streetStyle(dark: boolean) {
  const colors = dark ? night : day;
  const lettering = { fill: colors.label, stroke: colors.land, width: 2 };
  const roadNames = (classes: string[], minzoom: number): LabelRule => ({
    dataLayer: 'road_label',
    minzoom,
    filter: ofClass(classes),
    symbolizer: new LineLabelSymbolizer({
      ...lettering,
      font: `11px ${mapFont}`,
    }),
  });

  const paintRules = [
    area('land', colors.land),
    area('landuse', colors.park, ofClass(['park', 'cemetery', 'wood'])),
    area('water', colors.water),
    road(['major_rail', 'minor_rail'], colors.rail, 0.4),
    road(streets, colors.street, 0.9),
    road(avenues, colors.avenue, 1.8),
    road(['motorway_link'], colors.highway, 0.9),
    road(highways, colors.highway, 2),
  ];
  const labelRules: LabelRule[] = [
    {
      dataLayer: 'place_label',
      minzoom: 12,
      maxzoom: 15,
      filter: (zoom, { props }) => zoom > 13 || props.localrank === 1,
      symbolizer: new CenteredTextSymbolizer({
        ...lettering,
        font: `500 10px ${mapFont}`,
        lineHeight: 1.5,
        textTransform: 'uppercase',
      }),
    },
    roadNames([...highways, ...avenues], 14),
    roadNames(streets, 16),
  ];
  return { paintRules, labelRules };
}
