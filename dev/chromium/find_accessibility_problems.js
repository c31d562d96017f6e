import {SIZE} from '../../src/theme/layout';

// Links are left out: WCAG exempts a target that is part of a sentence.
const CONTROL_ROLES = ['button', 'checkbox', 'switch', 'tab', 'textbox'];

// This function runs inside the page.
function measureControls(elements) {
  return elements.map(element => ({
    name: element.getAttribute('aria-label') || element.textContent,
    size: Math.min(element.offsetWidth, element.offsetHeight),
  }));
}

/** Resolves to a message for each control that has no name or is too small to tap. */
export async function findAccessibilityProblems(page) {
  const problems = [];
  for (const role of CONTROL_ROLES) {
    for (const {name, size} of await page
      .getByRole(role)
      .evaluateAll(measureControls)) {
      if (name === '') {
        problems.push(`A control with role ${role} has no accessible name.`);
      }
      if (size < SIZE.touchTarget) {
        problems.push(`The ${role} "${name}" measures ${size} points.`);
      }
    }
  }
  return problems;
}
