// Metro turns an asset into a number. Under jest, this stands for the reference database.
module.exports = 1;
