import type { ReactElement } from 'react';
import { InspectionList } from '../../../components/uploads/InspectionList';

export function UploadsScreen(): ReactElement {
  return <InspectionList />;
}
