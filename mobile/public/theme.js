// Paints the page in the person's chosen theme before the app has loaded. The server allows no inline script.
{
  const colour = localStorage.getItem('porchlight.page-colour');
  if (colour) {
    document.documentElement.style.background = colour;
    document.querySelector('meta[name=theme-color]').content = colour;
  }
}
