const SPOKEN_WITHIN_MS = 5000;

// react-native-web announces nothing, so index.html holds a live region. A new node for each
// message has a repeated one spoken again.
export const announce = message => {
  const line = Object.assign(document.createElement('p'), { textContent: message });
  document.getElementById('announcer').append(line);
  setTimeout(() => line.remove(), SPOKEN_WITHIN_MS);
};
