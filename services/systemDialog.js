let underWay = 0;

/** Runs a trip to the system's own screens: its passcode prompt, share sheet or folder picker. */
export async function withSystemDialog(task) {
  underWay += 1;
  try {
    return await task();
  } finally {
    underWay -= 1;
  }
}

export const isSystemDialogOpen = () => underWay > 0;
