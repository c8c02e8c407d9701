export interface TestLogin {
  email: string;
  password: string;
}

/** These accounts exist only in the Auth emulator. */
export const TEST_LOGINS = {
  rider: { email: 'rider@example.com', password: 'gleisfunk-dev' },
  moderator: { email: 'moderator@example.com', password: 'gleisfunk-dev' },
} satisfies Record<string, TestLogin>;
