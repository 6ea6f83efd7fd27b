/** Catches Firebase Auth's errors of this code, as null. */
export function nullOn(code: string): (error: { code?: string }) => null {
  return (error) => {
    if (error.code !== code) throw error;
    return null;
  };
}

export const nullIfNoUser = nullOn('auth/user-not-found');
