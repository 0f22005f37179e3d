const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Screen sizes and safe-area insets, in points. */
const DEVICES = {
  phone: {
    label: 'Phone',
    width: 390,
    height: 844,
    cornerRadius: 44,
    insets: { ...NO_INSETS, top: 47, bottom: 34 },
  },
  smallPhone: {
    label: 'Small',
    width: 320,
    height: 568,
    cornerRadius: 12,
    insets: { ...NO_INSETS, top: 20 },
  },
  landscape: {
    label: 'Landscape',
    width: 844,
    height: 390,
    cornerRadius: 44,
    insets: { top: 0, right: 47, bottom: 21, left: 47 },
  },
  tablet: {
    label: 'Tablet',
    width: 820,
    height: 1180,
    cornerRadius: 18,
    insets: { ...NO_INSETS, top: 24, bottom: 20 },
  },
};

module.exports = { DEVICES, NO_INSETS };
