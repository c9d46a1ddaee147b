/* Draws React Native Web's switch as a phone draws it. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}
div:has(> input[role='switch']) > :first-child {
  height: 100% !important;
  border-radius: 16px !important;
}
div:has(> input[role='switch']) > :nth-child(2) {
  top: 2px;
  left: 2px !important;
  width: 27px !important;
  height: 27px !important;
  margin: 0 !important;
  background: #fff !important;
}
div:has(> input[role='switch']:checked) > :nth-child(2) {
  left: 22px !important;
}
