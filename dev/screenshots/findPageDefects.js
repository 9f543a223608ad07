/** Runs in the page. Returns a description of each unlabelled control, missing translation and horizontal overflow. */
export function findPageDefects() {
  const controlSelector =
    'button, input, textarea, [role=button], [role=tab], [role=checkbox], [role=radio], [role=switch], [role=menuitem]';
  // Icon glyphs are in Unicode's private use areas.
  const hasName = (control) =>
    control.ariaLabel || control.textContent.replace(/\p{Co}/gu, '').trim();
  const unlabelledControls = [...document.querySelectorAll(controlSelector)].filter(
    (control) =>
      control.checkVisibility() && !control.closest('[aria-hidden=true]') && !hasName(control),
  );
  const hasOverflow = document.documentElement.scrollWidth > window.innerWidth;
  return [
    ...unlabelledControls.map(
      (control) => `unlabelled control: ${control.outerHTML.slice(0, 160)}`,
    ),
    ...(document.body.innerText.match(/\[missing .*?\]/g) ?? []),
    ...(hasOverflow ? ['horizontal overflow'] : []),
  ];
}
