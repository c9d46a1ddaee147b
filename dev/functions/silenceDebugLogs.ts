// The Functions SDK writes a debug line for every callable. It keeps the function that it finds
// here when it loads, so this module is imported first.
console.debug = () => undefined;
