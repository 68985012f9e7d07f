import type { WorkOrderCategory, WorkOrderPriority } from '@kerbline/contract';
import type { MemberName } from './organisations';

export interface SampleDetails {
  description?: string;
  photoCount?: number;
  assignee?: MemberName;
  isStarted?: boolean;
  /** Its presence makes the order done. */
  completionNote?: string;
}

/** `fraction` is the position along `street`, from 0 to 1. */
export type SampleOrder = [
  title: string,
  category: WorkOrderCategory,
  priority: WorkOrderPriority,
  street: string,
  fraction: number,
  owner: MemberName,
  details?: SampleDetails,
];

/** Newest first. */
// prettier-ignore
export const SAMPLE_ORDERS: SampleOrder[] = [
  ['Pothole at bus stop', 'pothole', 'high', 'High Street', 0.165, 'worker', { assignee: 'driver', isStarted: true, photoCount: 2, description: 'Deep hole in the bus bay, about half a metre wide. Buses splash the shelter when it rains.' }],
  ['Guardrail bent outwards', 'guardrail', 'urgent', 'Bridge Street', 0.3, 'driver', { photoCount: 1, description: 'Hit by a vehicle overnight. Two posts are loose and the rail end points at the cycle lane. Cones are out.' }],
  ['Blocked drain', 'drain', 'medium', 'Station Road', 0.2, 'driver', { photoCount: 1, description: 'Full of leaves and grit. Water stands across half the lane.' }],
  ['Hedge hides the sign', 'vegetation', 'low', 'Orchard Road', 0.34, 'worker', { photoCount: 1, description: 'The speed limit sign cannot be read when driving into town.' }],
  ['Stop line worn away', 'marking', 'high', 'Church Road', 0.1, 'admin', { assignee: 'worker', description: 'At the school junction. Repaint before term starts.' }],
  ['Give way sign knocked over', 'sign', 'urgent', 'Mill Road', 0.24, 'driver', { assignee: 'worker', photoCount: 1, completionNote: 'New post set in concrete. The sign face was reused.' }],
  ['Long crack in the wheel track', 'crack', 'medium', 'Quarry Road', 0.4, 'driver', { photoCount: 1, description: 'About 30 m, outbound lane. Seal it before the next frost.' }],
  ['Manhole cover rattles', 'other', 'low', 'Castle Wall', 0.15, 'admin', { description: 'Residents report noise at night.' }],
  ['Three potholes after the junction', 'pothole', 'high', 'Boundary Way', 0.08, 'driver', { photoCount: 3, description: 'Each about 30 cm across. Bring four bags of cold mix.' }],
  ['Branch hangs over the road', 'vegetation', 'high', 'Park Avenue', 0.3, 'worker', { assignee: 'driver', description: 'Cracked in the storm, about 4 m up. Needs the lift.' }],
  ['Zebra crossing faded', 'marking', 'medium', 'Station Road', 0.36, 'worker', { photoCount: 1 }],
  ['Drain grate missing', 'drain', 'urgent', 'Park Avenue', 0.62, 'worker', { assignee: 'worker', isStarted: true, description: 'Open gully beside the cycle lane. Covered with a plate for now.' }],
  ['Edge breaking away', 'crack', 'medium', 'Mill Road', 0.48, 'driver', { description: 'Lorries cut the bend. 12 m of edge are affected.' }],
  ['Street name sign missing', 'sign', 'low', 'Castle Wall', 0.55, 'admin'],
  ['Sunken trench repair', 'pothole', 'medium', 'Church Road', 0.33, 'worker', { description: 'The water main trench has settled by 4 cm. It may still be under warranty.' }],
  ['Pothole outside the pharmacy', 'pothole', 'high', 'High Street', 0.22, 'driver', { photoCount: 1, completionNote: 'Cut square, filled with hot mix and sealed.' }],
  ['Loose kerbstones', 'other', 'medium', 'Bridge Street', 0.11, 'worker', { assignee: 'driver', description: 'Three stones rock underfoot at the dropped kerb.' }],
  ['Reflectors missing on the barrier', 'guardrail', 'low', 'Quarry Road', 0.52, 'driver'],
  ['Ditch overflows', 'drain', 'high', 'Boundary Way', 0.35, 'admin', { assignee: 'worker', description: 'The culvert under the farm track is probably blocked.' }],
  ['Graffiti on the direction sign', 'sign', 'low', 'Station Road', 0.09, 'worker', { completionNote: 'Cleaned. The film is undamaged.' }],
  ['Cracked surface at the roundabout', 'crack', 'high', 'Park Avenue', 0.05, 'driver', { photoCount: 2, description: 'About 20 m² of fine cracks. The first pieces are coming loose.' }],
  ['Verge blocks the view', 'vegetation', 'medium', 'Boundary Way', 0.58, 'driver', { isStarted: true }],
  ['Cycle lane symbols worn', 'marking', 'low', 'Mill Road', 0.13, 'admin'],
  ['Oil on the carriageway', 'other', 'urgent', 'Quarry Road', 0.22, 'driver', { completionNote: 'Binder spread and swept up. Warning signs stay until Friday.' }],
  ['Pothole beside the gully', 'pothole', 'medium', 'Station Road', 0.2, 'worker', { description: 'Do this together with the blocked drain.' }],
  ['Traffic mirror misaligned', 'sign', 'medium', 'Orchard Road', 0.15, 'worker', { assignee: 'driver' }],
  ['Bridge joint has opened', 'crack', 'high', 'Bridge Street', 0.42, 'admin', { assignee: 'worker', isStarted: true, description: 'The sealant has come out on the downstream side.' }],
  ['Roots lift the footway', 'vegetation', 'medium', 'Park Avenue', 0.82, 'worker', { description: 'A 3 cm step. Ask the tree officer before cutting.' }],
  ['Centre line missing after patching', 'marking', 'medium', 'Boundary Way', 0.78, 'driver'],
  ['Railing rusted through', 'guardrail', 'medium', 'Castle Wall', 0.8, 'worker', { photoCount: 1 }],
  ['Gully has sunk', 'drain', 'medium', 'High Street', 0.4, 'driver', { completionNote: 'Frame raised by 5 cm and rebedded.' }],
  ['Frost damage on the hill', 'pothole', 'medium', 'Church Road', 0.5, 'driver'],
  ['Bollard knocked down', 'other', 'low', 'High Street', 0.04, 'admin', { assignee: 'driver', completionNote: 'Replaced from stock.' }],
  ['Parking bays need repainting', 'marking', 'low', 'Castle Wall', 0.36, 'admin'],
  ['Weight limit sign faded', 'sign', 'medium', 'Bridge Street', 0.21, 'driver'],
  ['Cracks across the road', 'crack', 'low', 'Orchard Road', 0.5, 'worker', { description: 'One every 10 m or so. Add to the summer sealing round.' }],
  ['Fallen tree on the verge', 'vegetation', 'high', 'Mill Road', 0.37, 'worker', { completionNote: 'Cut up and taken to the depot.' }],
  ['Channel full of gravel', 'drain', 'low', 'Quarry Road', 0.12, 'driver'],
  ['Old patch is breaking up', 'pothole', 'low', 'Park Avenue', 0.46, 'worker'],
  ['Barrier end damaged by the mower', 'guardrail', 'medium', 'Boundary Way', 0.92, 'worker', { completionNote: 'End piece and one post replaced.' }],
];
