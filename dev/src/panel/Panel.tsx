import { mapValues } from 'es-toolkit';
import { useState } from 'react';
import { fullWindowName, Phone } from '../standIns/phone';
import { Choice } from './Choice';
import { Icon } from './Icon';
import { PhoneControls } from './PhoneControls';
import { PhoneFrame } from './PhoneFrame';
import { Section } from './Section';
import { SignInHelp } from './SignInHelp';
import './parts.css';
import './layout.css';

const phones = {
  first: new Phone('Phone 1'),
  second: new Phone('Phone 2'),
  window: new Phone(fullWindowName),
};

const twoPhonesKey = 'two phones';

export function Panel() {
  const [two, setTwo] = useState(localStorage.getItem(twoPhonesKey) === 'true');
  const [controlled, setControlled] = useState<keyof typeof phones>('first');

  function showSecond(shown: boolean) {
    localStorage.setItem(twoPhonesKey, String(shown));
    setTwo(shown);
    setControlled(shown ? 'second' : 'first');
  }

  return (
    <div className="panel">
      <header>
        <img src="/favicon.svg" alt="" />
        <h1>
          Turnout <span className="tag">Development</span>
        </h1>
        <button onClick={() => showSecond(!two)}>
          <Icon name={two ? 'remove' : 'add'} />
          {two ? 'Hide the second phone' : 'Add a second phone'}
        </button>
        <a href="/" target="_blank">
          <Icon name="open_in_new" />
          Open the desk in a full window
        </a>
      </header>
      <SignInHelp />
      <main>
        <PhoneFrame phone={phones.first} isSelected={controlled === 'first'} />
        {two && (
          <PhoneFrame
            phone={phones.second}
            isSelected={controlled === 'second'}
          />
        )}
      </main>
      <aside aria-label="Stand-ins">
        <Section icon="tune" title="Controls for">
          <Choice
            label="Device"
            options={mapValues(phones, phone => phone.name)}
            value={controlled}
            onChange={which =>
              which === 'second' ? showSecond(true) : setControlled(which)
            }
          />
        </Section>
        <PhoneControls key={controlled} phone={phones[controlled]} />
      </aside>
    </div>
  );
}
