import { createContext } from 'react';
import { UNCHECKED } from '../services/editor/liveVerdict';

export const LiveVerdictContext = createContext(UNCHECKED);
