// React records a stack for every element it makes, and Jest would have each go 100 frames deep.
Error.stackTraceLimit = 10;
