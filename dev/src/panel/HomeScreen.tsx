import type { Phone } from '../standIns/phone';
import { Tray } from './Tray';
import './parts.css';
import './layout.css';

/** What a phone shows while its app is closed. */
export const HomeScreen = ({ phone }: { phone: Phone }) => (
  <main className="home">
    <h1>The app is closed</h1>
    <Tray phone={phone} />
    <button className="plain launcher" onClick={() => phone.set('open', true)}>
      <img src="/favicon.svg" alt="" />
      Open Turnout
    </button>
  </main>
);
