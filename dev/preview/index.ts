import { registerRootComponent } from 'expo';

import './preview.css';
import { Desktop } from './shell/desktop';
import { Phone } from './shell/phone';

/** A wider window shows the panel beside a phone-sized frame, which loads this same page. */
const MAX_PHONE_WIDTH_PX = 600;

registerRootComponent(window.innerWidth > MAX_PHONE_WIDTH_PX ? Desktop : Phone);
