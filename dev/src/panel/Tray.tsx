import type { Phone } from '../standIns/phone';
import { Icon } from './Icon';
import { usePhoneState } from './usePhoneState';

export function Tray({ phone }: { phone: Phone }) {
  const tray = usePhoneState(phone, 'tray');
  const ongoing = usePhoneState(phone, 'ongoing');
  const registered = usePhoneState(phone, 'registered');
  return (
    <>
      <ul>
        {tray.map(item => (
          <li key={item.id} className={`card ${item.channel}`}>
            <button className="plain" onClick={() => phone.tap(item)}>
              <strong>{item.title}</strong>
              <small>{item.body}</small>
            </button>
            <button
              className="square"
              title="Dismiss"
              onClick={() => phone.dismiss(item.id)}
            >
              <Icon name="close" />
            </button>
          </li>
        ))}
        {registered && ongoing && (
          <li className="card">
            <div>
              <strong>{ongoing.title}</strong>
              <small>{ongoing.body}</small>
              {ongoing.offDutyLabel && (
                <button onClick={() => phone.set('offDutyTap', true)}>
                  {ongoing.offDutyLabel}
                </button>
              )}
            </div>
          </li>
        )}
      </ul>
      {tray.length === 0 && <p>No new notifications.</p>}
    </>
  );
}
