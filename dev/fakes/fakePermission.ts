import type { PermissionStatus } from '@gleisfunk/mobile-app/src/ports';

export interface FakePermission {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Sets the status, as in the system settings. */
  setPermission(status: PermissionStatus): void;
  /** Sets what the rider answers to a prompt. The default is `granted`. */
  setPromptAnswer(status: PermissionStatus): void;
  getPromptCount(): number;
}

export function createFakePermission(): FakePermission {
  let status: PermissionStatus = 'undetermined';
  let promptAnswer: PermissionStatus = 'granted';
  let promptCount = 0;
  return {
    getPermission: async () => status,
    async requestPermission() {
      if (status === 'undetermined' || status === 'denied') {
        promptCount += 1;
        status = promptAnswer;
      }
      return status;
    },
    setPermission(value) {
      status = value;
    },
    setPromptAnswer(value) {
      promptAnswer = value;
    },
    getPromptCount: () => promptCount,
  };
}
