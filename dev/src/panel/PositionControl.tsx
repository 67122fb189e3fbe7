import type { Phone } from '../standIns/phone';
import { downtown } from '../standIns/phoneState';
import { Icon } from './Icon';
import { usePhoneState } from './usePhoneState';

/** About 110 m north and, in Chicago, 80 m east: enough for the app to send a fix at once. */
const stepDeg = 0.001;

const moves = [
  { towards: 'west', headingDeg: 270, north: 0, east: -1 },
  { towards: 'north', headingDeg: 0, north: 1, east: 0 },
  { towards: 'south', headingDeg: 180, north: -1, east: 0 },
  { towards: 'east', headingDeg: 90, north: 0, east: 1 },
];

const axes = [
  { axis: 'lat', label: 'Latitude', most: 90 },
  { axis: 'lng', label: 'Longitude', most: 180 },
] as const;

const stepped = (degrees: number, steps: number) =>
  Number((degrees + steps * stepDeg).toFixed(6));

export function PositionControl({ phone }: { phone: Phone }) {
  const position = usePhoneState(phone, 'position') ?? downtown;
  const { lat, lng } = position;
  return (
    <>
      <form
        key={`${lat},${lng}`}
        className="row"
        action={form =>
          phone.set('position', {
            lat: Number(form.get('lat')),
            lng: Number(form.get('lng')),
          })
        }
      >
        {axes.map(({ axis, label, most }) => (
          <label key={axis}>
            <small>{label}</small>
            <input
              name={axis}
              type="number"
              step="any"
              min={-most}
              max={most}
              required
              defaultValue={position[axis]}
            />
          </label>
        ))}
        <button>Set</button>
      </form>
      <div className="row even">
        {moves.map(({ towards, headingDeg, north, east }) => (
          <button
            key={towards}
            title={`Move a block ${towards}`}
            onClick={() =>
              phone.set('position', {
                lat: stepped(lat, north),
                lng: stepped(lng, east),
                headingDeg,
                speedMps: 5,
              })
            }
          >
            <Icon name={towards} />
          </button>
        ))}
        <button
          title="Back to downtown Chicago"
          onClick={() => phone.set('position', downtown)}
        >
          <Icon name="location_city" />
        </button>
      </div>
    </>
  );
}
