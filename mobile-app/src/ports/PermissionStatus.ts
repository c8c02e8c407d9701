/** After `blocked` the system shows no further prompt; only its settings grant the permission. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';
