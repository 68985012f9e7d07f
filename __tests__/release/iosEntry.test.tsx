import { describeReleaseEntry } from './describeReleaseEntry';

describeReleaseEntry('ios');
