import { screen, waitFor, within } from '@testing-library/react-native';

/** Waits until the hero of the Trip screen names the stop. */
export async function waitForNextStop(stopName: string): Promise<void> {
  await waitFor(() => within(screen.getByTestId('next-stop')).getByText(stopName));
}
