import { Pin } from '@turnout/contract';

/** The pin that a route names, if it is a place. A link gives its numbers as text. */
export const pinOfRoute = (params?: {
  lat?: number | string;
  lng?: number | string;
  label?: string;
}): Pin | undefined =>
  Pin.safeParse({
    lat: parseFloat(String(params?.lat)),
    lng: parseFloat(String(params?.lng)),
    label: params?.label,
  }).data;
