export interface Phone {
  viewport: { width: number; height: number };
  safeAreaInsets: { top: number; bottom: number };
}

export const STANDARD_PHONE: Phone = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};

export const SMALL_PHONE: Phone = {
  viewport: { width: 320, height: 568 },
  safeAreaInsets: { top: 20, bottom: 0 },
};
