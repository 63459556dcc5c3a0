import type { CloudItem, CloudPurpose } from '../../types/cloud';
import { kindOf } from '../release/files/fileNames';

const RARE_AUDIO = /\.(aax?|ac3|aifc|alac|amr|ape|au|caf|dff|dsf|m4r|mka|mp2|mpc|wave|weba|wv)$/i;

/** Audio that may not play counts as music too, so that an import says what is wrong with it. */
export const suits = (purpose: CloudPurpose, { name, isFolder }: CloudItem): boolean =>
  isFolder || purpose === 'release' || kindOf(name) === 'audio' || RARE_AUDIO.test(name);
