import { describeReleaseEntry } from './describeReleaseEntry';

describeReleaseEntry('android');
